import type { ReactElement } from 'react';

import { Card, ListCard } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { DISCLAIMER } from '@/domain/tax/notIncluded';
import { NotIncludedRow } from '@/features/taxes/NotIncludedRow';

export function DisclaimerScreen(): ReactElement {
  return (
    <Screen title="Disclaimer">
      <Card>
        <IconTile icon="shield-outline" tone="accent" size={52} />
        <Text role="heading" variant="subtitle">
          {DISCLAIMER}
        </Text>
        <Text color="textSecondary">
          Milepenny estimates your tax from the entries you confirm and the published rates it cites. It
          assumes that you’re a sole proprietor who counts money when it moves and takes the standard
          deduction.
        </Text>
        <Text color="textSecondary">
          It can’t tell whether an expense is really deductible, and it doesn’t file or pay for you. You
          remain responsible for your return and your payments. When in doubt, ask a tax professional.
        </Text>
      </Card>
      <ListCard>
        <NotIncludedRow />
      </ListCard>
    </Screen>
  );
}
