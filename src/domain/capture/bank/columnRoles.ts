const GROSS_AMOUNT = /^gross( (transaction |payment )?amount)?$/;

// The vocabulary of column names. A role's patterns are in order of preference.
const ROLE_PATTERNS = {
  date: [
    /^(trans|transaction|txn|tran|purchase|activity|authori[sz]ed|started) ?(date|dt)|^date of (trans|purch)/,
    /^(date|date ?time|created|timestamp)( (at|on|date|time|utc|and))*$/,
    /^(effective|trade|run) date$/,
    /^(date )?(post|posted|posting|booking|clearing|completed|processed|settle\w*) ?(date|dt|at|on)?$/,
    /^(?!.*\b(due|statement|range|fees|refunded|deposit|payout)\b).*\bdate\b/,
  ],
  amount: [
    /^total collected$/,
    GROSS_AMOUNT,
    /^(transaction |trans |txn |source )?(amount|amt)( total| after fees)?$/,
    /^(total|value|sum|gross sales|net|net amount|net total|debits? credits?|credits? debits?)$/,
    /^(?!.*\b(debit|credit|fees?|tip|tax|refunded|asset|balance|summary|due)\b).*\b(amount|amt)$/,
  ],
  debit: [
    /^((amount|payments?) )?(debits?|withdrawals?|withdrawn|charges?|spent|outflow|expenses?|(money|paid|cash) out|out)( (amount|amt|debits?|withdrawals?))?$/,
    /^payments?$/,
  ],
  credit: [
    /^((amount|payments?( and)?) )?(credits?|deposits?|deposited|received|inflow|income|(money|paid|cash) in|in)( (amount|amt|credits?|deposits?))?$/,
    /^payments?$/,
  ],
  fee: [/^((amount|processing|transaction) )?fees?( amount| taxes)?$/],
  gross: [GROSS_AMOUNT],
  direction: [/^direction$/],
  net: [/^net( amount| total)?$/],
  refunded: [/^amount refunded$/],
  balance: [/\bbal(ance)?$/],
  counterparty: [
    /^(payee|merchant|vendor|counterparty|customer|client|buyer|guest|recipient)( name)?$/,
    /^name of sender\b|^(payee|payer) (payee|payer)$/,
    /^name$/,
  ],
  description: [
    /^((transaction|trans|full|payee|merchant) )?(description|desc|narrative|particulars)$/,
    /^(original|bank|extended|statement) description$/,
    /^(title|item title|transaction details?|details?|transaction|activity|action)$/,
  ],
  memo: [/^(memo|additional (info|information|details?|description)|original statement|description 2)$/],
  note: [/^(notes?|comments?)$/],
  type: [/^((transaction|trans|txn|event|activity) )?type$|^reporting category$/],
  category: [/^(transaction )?category( name)?$|^classification$/],
  account: [/^account type$/, /^(source )?account( name)?$/],
  status: [/^((transaction|payment|posting) )?(status|state)$/],
  currency: [/^(transaction |source )?currency( code)?$/],
  sender: [/^(from|source name)$/],
  recipient: [/^(to|target name)$/],
  transactionId: [/^((balance )?transaction )?id$/],
  timeZone: [/^time ?zone$/],
  balanceImpact: [/^balance impact$/],
  checkNumber: [/^(check|chk|cheque|serial)\b/],
  cardDetail: [/^(card ?(member|holder)( name)?|card( no| number)?|member name|purchased by|address)$/],
} satisfies Record<string, RegExp[]>;

export type ColumnRole = keyof typeof ROLE_PATTERNS;

const MAX_COLUMN_NAME_LENGTH = 60;

/** "Amount (USD)" becomes "amount", and "RunningBalance" becomes "running balance". */
export function normalizeColumnName(cell: string): string {
  return cell
    .slice(0, MAX_COLUMN_NAME_LENGTH)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/\b(in )?usd\b/, '')
    .trim();
}

/** Returns the indexes of the normalized `columnNames` that have `role`, the preferred one first. */
export function listRoleIndexes(columnNames: readonly string[], role: ColumnRole): number[] {
  const indexes = ROLE_PATTERNS[role].flatMap((pattern) =>
    columnNames.flatMap((name, index) => (pattern.test(name) ? index : [])),
  );
  return [...new Set(indexes)];
}

export function findRoleIndex(columnNames: readonly string[], role: ColumnRole): number | null {
  return listRoleIndexes(columnNames, role)[0] ?? null;
}

export function hasRole(columnNames: readonly string[], ...roles: ColumnRole[]): boolean {
  return roles.some((role) => findRoleIndex(columnNames, role) !== null);
}
