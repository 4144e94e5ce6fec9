import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { formatMoney } from '@/domain/format';
import type { Figure } from '@/domain/tax/figures/figure';
import type { Source } from '@/domain/tax/rates/types';
import { SPACING } from '@/theme/metrics';

import { Amount } from './Amount';
import { BottomSheet, SHEET_ROWS_STYLE } from './BottomSheet';
import { Button, type Action } from './Button';
import { ListCard, RowGroup } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Notice } from './Notice';
import { useShowToast } from './overlays';
import { Disclaimer } from './Screen';
import { Section } from './Section';
import { Text } from './Text';

export function useOpenUrl(): (url: string) => void {
  const showToast = useShowToast();
  return (url) => {
    Linking.openURL(url).catch(() => showToast({ message: `Couldn’t open ${url}`, isError: true }));
  };
}

export function SourceList({ sources }: { sources: readonly Source[] }): ReactElement {
  const openUrl = useOpenUrl();
  const provisionalReasons = [...new Set(sources.flatMap((source) => source.provisionalReason ?? []))];
  return (
    <Section title="Sources">
      {provisionalReasons.map((reason) => (
        <Notice key={reason} tone="accent" icon="time-outline" title="Provisional" message={reason} />
      ))}
      <ListCard>
        {sources.map((source) => (
          <ListRow
            key={source.title}
            title={source.title}
            subtitle={source.citation}
            leading={<Icon name="document-text-outline" color="primary" />}
            trailing={<Icon name="open-outline" size={18} />}
            accessibility={{ role: 'link' }}
            onPress={() => openUrl(source.url)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

/** Shows a figure's arithmetic in the user's numbers, and its citations. */
export function SourceSheet({
  figure,
  action,
  onClose,
}: {
  figure: Figure;
  action?: Action;
  onClose: () => void;
}): ReactElement {
  function runAction(): void {
    onClose();
    action?.onPress();
  }
  return (
    <BottomSheet title={figure.label} onClose={onClose} footer={<Disclaimer />}>
      <View style={{ gap: SPACING.xs }}>
        <Amount amountCents={figure.amountCents} />
        <Text color="textSecondary">{figure.explanation}</Text>
      </View>
      {figure.steps.length > 0 && (
        <RowGroup style={SHEET_ROWS_STYLE}>
          {figure.steps.map((step, index) => (
            <ListRow
              key={index}
              title={step.label}
              titleVariant="body"
              subtitle={step.detail}
              value={formatMoney(step.amountCents)}
            />
          ))}
        </RowGroup>
      )}
      {action && <Button label={action.label} variant="tinted" onPress={runAction} />}
      <SourceList sources={figure.sources} />
    </BottomSheet>
  );
}
