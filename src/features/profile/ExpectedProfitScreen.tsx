import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { HeadlineField } from '@/components/form/HeadlineField';
import { DetailRow } from '@/components/ListRow';
import { Footnote } from '@/components/Section';
import { formatMoney } from '@/domain/format';
import { useYearEstimate } from '@/store/hooks';

import { ProfileForm, useProfileValues } from './ProfileForm';

function ExpectedProfitFields(): ReactElement {
  const { year, expectedProfitCents } = useProfileValues();
  const { setFieldValue } = useFormikContext();
  const yearEstimate = useYearEstimate(year);
  return (
    <>
      <HeadlineField name="expectedProfitCents" label="Expected profit" prefix="$" autoFocus />
      {yearEstimate?.projection && (
        <ListCard>
          <DetailRow label="Profit so far" value={formatMoney(yearEstimate.totals.operatingProfitCents)} />
          <DetailRow
            label="Full year at your pace"
            value={formatMoney(yearEstimate.projection.paceProfitCents)}
          />
        </ListCard>
      )}
      <Footnote>
        Enter all of {year}’s income minus expenses and mileage. Depreciation and your home office come off
        afterward. Leave it blank to use your pace.
      </Footnote>
      {expectedProfitCents !== '' && (
        <Button
          label="Use my pace instead"
          variant="plain"
          onPress={() => setFieldValue('expectedProfitCents', '')}
        />
      )}
    </>
  );
}

export function ExpectedProfitScreen(): ReactElement {
  return (
    <ProfileForm title="Expected profit">
      <ExpectedProfitFields />
    </ProfileForm>
  );
}
