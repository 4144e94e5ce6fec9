import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { FigureRow } from '@/components/FigureRow';
import { FormScreen } from '@/components/form/FormScreen';
import { WholeNumberField } from '@/components/form/TextField';
import { NoRatesState } from '@/components/NoRatesState';
import { Screen } from '@/components/Screen';
import { Footnote } from '@/components/Section';
import { FigureCard } from '@/components/SourceControls';
import { useCommitAndClose } from '@/components/useCommitAndClose';
import { deleteRecord, putRecord } from '@/domain/ledger/changes';
import { describeCountedHomeOffice, describeFullHomeOffice } from '@/domain/tax/figures/homeOfficeFigures';
import { computeHomeOfficeDeduction } from '@/domain/tax/homeOffice';
import {
  exceedsMaximumArea,
  homeOfficeFormSchema,
  MAX_SQUARE_FEET,
  toHomeOffice,
  toHomeOfficeFormValues,
  type HomeOfficeFormValues,
} from '@/domain/tax/homeOfficeForm';
import { SIMPLIFIED_HOME_OFFICE } from '@/domain/tax/rates/federalConstants';
import type { YearEstimate } from '@/domain/tax/yearEstimate';
import { useCollection, useSelectedYear, useYearEstimate } from '@/store/hooks';

const TITLE = 'Home office';

function AreaField(): ReactElement {
  const { setFieldValue } = useFormikContext();
  const [isCapped, setIsCapped] = useState(false);

  function changeArea(text: string): void {
    const isOverMaximum = exceedsMaximumArea(text);
    setIsCapped(isOverMaximum);
    setFieldValue('squareFeet', isOverMaximum ? String(MAX_SQUARE_FEET) : text);
  }

  return (
    <WholeNumberField
      name="squareFeet"
      label="Square feet"
      placeholder="0"
      hint={
        isCapped
          ? `Capped at ${MAX_SQUARE_FEET}, the most this method allows`
          : `The space you use only for work, up to ${MAX_SQUARE_FEET}`
      }
      onChangeText={changeArea}
    />
  );
}

function HomeOfficeFields({
  yearEstimate: { year, fullYear },
}: {
  yearEstimate: YearEstimate;
}): ReactElement {
  const { values, setFieldValue } = useFormikContext<HomeOfficeFormValues>();
  const previousOffice = useCollection('homeOffice').get(String(year - 1));
  const deduction = computeHomeOfficeDeduction(toHomeOffice(values), fullYear.tentativeProfitCents);
  return (
    <>
      <FigureCard figure={describeFullHomeOffice(deduction)} />
      <ListCard>
        <AreaField />
        <WholeNumberField
          name="monthCount"
          label="Months used"
          hint={`Count each month with ${SIMPLIFIED_HOME_OFFICE.value.minimumDaysPerMonth} or more days of use`}
        />
      </ListCard>
      {previousOffice && values.squareFeet === '' && (
        <ChipGroup>
          <Chip
            icon="time-outline"
            label={`Same as ${year - 1}: ${previousOffice.squareFeet} sq ft`}
            onPress={() => setFieldValue('squareFeet', String(previousOffice.squareFeet))}
          />
        </ChipGroup>
      )}
      {deduction.deductionCents < deduction.fullYearCents && (
        <ListCard>
          <FigureRow figure={describeCountedHomeOffice(year, deduction)} />
        </ListCard>
      )}
      <Footnote>
        The space must be used regularly and only for your business. This deduction replaces your home’s rent,
        utilities and insurance, so don’t also add those as expenses.
      </Footnote>
    </>
  );
}

export function HomeOfficeScreen(): ReactElement {
  const year = useSelectedYear();
  const yearEstimate = useYearEstimate(year);
  const storedOffice = useCollection('homeOffice').get(String(year));
  const commitAndClose = useCommitAndClose();
  if (!yearEstimate) {
    return (
      <Screen title={TITLE} isModal hasDisclaimer>
        <NoRatesState year={year} />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={TITLE}
      initialValues={toHomeOfficeFormValues(year, storedOffice)}
      schema={homeOfficeFormSchema}
      submitLabel={`Save for ${year}`}
      onSubmit={(values) =>
        commitAndClose([putRecord('homeOffice', toHomeOffice(values))], `Home office saved for ${year}`)
      }
      deleteAction={
        storedOffice && {
          label: 'Remove home office',
          onDelete: () =>
            commitAndClose([deleteRecord('homeOffice', storedOffice.id)], `Home office removed for ${year}`),
        }
      }
      hasDisclaimer
    >
      <HomeOfficeFields yearEstimate={yearEstimate} />
    </FormScreen>
  );
}
