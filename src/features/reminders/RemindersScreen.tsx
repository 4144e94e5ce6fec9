import { useState, type ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { OptionSheet } from '@/components/OptionSheet';
import { useShowToast } from '@/components/overlays';
import { Screen } from '@/components/Screen';
import { Footnote, Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useWriteAction } from '@/components/useWriteAction';
import { toIsoDate } from '@/domain/dates';
import { formatCount, formatWeekdayDate } from '@/domain/format';
import { listReminders, MAX_LEAD_DAYS } from '@/domain/tax/quarterlies/reminderSchedule';
import { DateTile } from '@/features/quarterlies/DateTile';
import { useServices } from '@/services/services';
import { useAppStore, useBooks, usePreference } from '@/store/hooks';

import { useReminderPermission, useReminderStatus, type ReminderStatus } from './reminderState';

const LEAD_OPTIONS = Array.from({ length: MAX_LEAD_DAYS }, (_value, index) => ({
  value: index + 1,
  label: `${formatCount(index + 1, 'day')} before`,
}));

function LeadDaysRow(): ReactElement {
  const store = useAppStore();
  const runWrite = useWriteAction();
  const leadDays = usePreference('reminderLeadDays');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="time-outline"
        title="When"
        value={LEAD_OPTIONS[leadDays - 1]?.label}
        valueColor="textSecondary"
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Remind me"
          options={LEAD_OPTIONS}
          selectedValue={leadDays}
          onSelect={(reminderLeadDays) => runWrite(() => store.updatePreferences({ reminderLeadDays }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function UpcomingReminders(): ReactElement {
  const { clock } = useServices();
  const reminders = listReminders(useBooks(), usePreference('reminderLeadDays'), clock.getTime());
  if (reminders.length === 0) {
    return (
      <Notice
        tone="neutral"
        title="Nothing to remind you of yet"
        message="A reminder is set as soon as your books show a payment coming due."
      />
    );
  }
  return (
    <Section title="Coming up">
      <ListCard>
        {reminders.map(({ taxYear, dueDate, fireAt }) => (
          <ListRow
            key={dueDate}
            leading={<DateTile date={dueDate} />}
            title={`Payment for ${taxYear}`}
            subtitle={`Reminder on ${formatWeekdayDate(toIsoDate(fireAt))} at 9 am`}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function PermissionNotice({ status }: { status: ReminderStatus }): ReactElement {
  const { reminders, system } = useServices();
  const { refetch } = useReminderPermission();
  const showToast = useShowToast();
  const action =
    status === 'denied'
      ? { label: 'Open phone settings', run: system.openSettings }
      : { label: 'Allow notifications', run: reminders.requestPermission };
  const runAction = (): unknown =>
    action.run().then(
      () => refetch(),
      () => showToast({ message: 'Open your phone’s settings to allow notifications.', isError: true }),
    );
  return (
    <Notice
      tone="negative"
      icon="notifications-off-outline"
      title="Notifications are off for Milepenny"
      message="You won’t get reminders until you allow them."
      actions={[{ label: action.label, onPress: runAction }]}
    />
  );
}

export function RemindersScreen(): ReactElement {
  const store = useAppStore();
  const { reminders } = useServices();
  const runWrite = useWriteAction();
  const status = useReminderStatus();

  async function setEnabled(areRemindersEnabled: boolean): Promise<void> {
    // Whatever the outcome, `status` then reports the permission.
    if (areRemindersEnabled) await reminders.requestPermission().catch(() => undefined);
    await runWrite(() => store.updatePreferences({ areRemindersEnabled }));
  }

  return (
    <Screen title="Payment reminders" hasDisclaimer>
      <ListCard>
        <SwitchRow
          icon="notifications-outline"
          title="Remind me"
          subtitle="Before estimated tax is due"
          isOn={status !== 'off'}
          onChange={setEnabled}
        />
        {status !== 'off' && <LeadDaysRow />}
      </ListCard>
      {(status === 'denied' || status === 'undetermined') && <PermissionNotice status={status} />}
      {status === 'failed' && (
        <Notice
          tone="negative"
          title="Reminders couldn’t be scheduled"
          message="Milepenny tries again each time you open it. Until then, note your due dates somewhere else."
        />
      )}
      {status === 'on' && <UpcomingReminders />}
      <Footnote>
        Reminders are set on this phone and never show an amount. There is none once a quarter’s minimum is
        paid. If the day you chose has passed, it comes on the due date.
      </Footnote>
    </Screen>
  );
}
