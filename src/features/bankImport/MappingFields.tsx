import { useState, type ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ListRow } from '@/components/ListRow';
import { OptionSheet, type Option } from '@/components/OptionSheet';
import { Section } from '@/components/Section';
import { listSampleValues, type BankTable } from '@/domain/capture/bank/bankTable';
import {
  setColumnIndex,
  type ColumnIndexes,
  type ColumnMapping,
  type MappingQuestion,
} from '@/domain/capture/bank/columnMapping';
import { parseDateCell } from '@/domain/capture/bank/dateCells';
import { formatDate } from '@/domain/format';

const MAX_EXAMPLE_LENGTH = 60;

interface FieldsProps {
  table: BankTable;
  mapping: ColumnMapping;
}

function SelectRow<Value>(props: {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}): ReactElement {
  const { label, options, value, onSelect } = props;
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <ListRow
        title={label}
        titleVariant="body"
        titleColor="textSecondary"
        value={valueLabel}
        valueColor={value === null ? 'textSecondary' : 'text'}
        hasChevron
        accessibility={{ 'aria-label': `${label}, ${valueLabel}` }}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValue={value}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function listColumnOptions(table: BankTable): Option<number | null>[] {
  const columnOptions = Array.from({ length: table.columnCount }, (_value, index) => ({
    value: index,
    label: table.header[index]?.slice(0, MAX_EXAMPLE_LENGTH) || `Column ${index + 1}`,
    description:
      listSampleValues(table, index)[0]?.replace(/\s+/g, ' ').slice(0, MAX_EXAMPLE_LENGTH) ?? 'Empty',
  }));
  return [...columnOptions, { value: null, label: 'None' }];
}

function listDateOrderOptions({ table, mapping }: FieldsProps): Option<ColumnMapping['dateOrder']>[] {
  const example = listSampleValues(table, mapping.dateIndex).find((cell) => {
    const [monthFirstDate, dayFirstDate] = [
      parseDateCell(cell, 'monthFirst'),
      parseDateCell(cell, 'dayFirst'),
    ];
    return monthFirstDate && dayFirstDate && monthFirstDate !== dayFirstDate;
  });
  return (
    [
      ['monthFirst', 'Month first'],
      ['dayFirst', 'Day first'],
    ] as const
  ).map(([value, label]) => {
    const date = example && parseDateCell(example, value);
    return { value, label, description: date ? `${example} is ${formatDate(date)}` : undefined };
  });
}

const SIGN_OPTIONS: readonly Option<boolean>[] = [
  { value: false, label: 'Negative', description: 'A purchase is −45.00, as in most checking files' },
  { value: true, label: 'Positive', description: 'A purchase is 45.00, as in many card files' },
];

const SWAP_OPTIONS: readonly Option<boolean>[] = [
  { value: false, label: 'As marked', description: 'The file’s columns say what went in and out' },
  { value: true, label: 'Reversed', description: 'Swaps money in and money out' },
];

function listSignOptions({ amountIndex, directionIndex }: ColumnMapping): readonly Option<boolean>[] {
  return amountIndex !== null && directionIndex === null ? SIGN_OPTIONS : SWAP_OPTIONS;
}

interface QuestionProps extends FieldsProps {
  question: MappingQuestion;
  isAnswered: boolean;
  onAnswer: (mapping: ColumnMapping) => void;
}

/** No option is selected until the user answers. */
export function MappingQuestionField(props: QuestionProps): ReactElement {
  const { question, mapping, isAnswered, onAnswer } = props;
  const options = question === 'dateOrder' ? listDateOrderOptions(props) : listSignOptions(mapping);
  return (
    <Section
      title={question === 'dateOrder' ? 'How are dates written?' : 'How is spending shown?'}
      isProminent
    >
      <ListCard role="radiogroup">
        {options.map(({ value, label, description }) => (
          <ChoiceRow
            key={label}
            title={label}
            subtitle={description}
            isSelected={isAnswered && mapping[question] === value}
            onPress={() => onAnswer({ ...mapping, [question]: value })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

interface MappingFieldsProps extends FieldsProps {
  /** These settings have a `MappingQuestionField` instead of a row. */
  questions: readonly MappingQuestion[];
  onChange: (mapping: ColumnMapping) => void;
}

export function MappingFields({ table, mapping, questions, onChange }: MappingFieldsProps): ReactElement {
  const columnOptions = listColumnOptions(table);
  const renderColumn = (name: keyof ColumnIndexes, label: string): ReactElement => (
    <SelectRow
      label={label}
      options={columnOptions}
      value={mapping[name]}
      onSelect={(index) => onChange(setColumnIndex(mapping, name, index))}
    />
  );
  const hasAmountColumn = mapping.amountIndex !== null;
  return (
    <Section
      title="Columns"
      footnote={hasAmountColumn ? 'For separate debit and credit columns, set Amount to None.' : undefined}
    >
      <ListCard>
        {renderColumn('dateIndex', 'Date')}
        {renderColumn('descriptionIndex', 'Description')}
        {renderColumn('amountIndex', 'Amount')}
        {hasAmountColumn && renderColumn('directionIndex', 'Debit or credit')}
        {!hasAmountColumn && renderColumn('debitIndex', 'Money out')}
        {!hasAmountColumn && renderColumn('creditIndex', 'Money in')}
        {renderColumn('feeIndex', 'Fee')}
        {!questions.includes('dateOrder') && (
          <SelectRow
            label="Dates are"
            options={listDateOrderOptions({ table, mapping })}
            value={mapping.dateOrder}
            onSelect={(dateOrder) => onChange({ ...mapping, dateOrder })}
          />
        )}
        {!questions.includes('isSignReversed') && (
          <SelectRow
            label="Spending is"
            options={listSignOptions(mapping)}
            value={mapping.isSignReversed}
            onSelect={(isSignReversed) => onChange({ ...mapping, isSignReversed })}
          />
        )}
      </ListCard>
    </Section>
  );
}
