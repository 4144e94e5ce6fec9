// Names of financial institutions as bank descriptions abbreviate them: lowercase alternatives of a pattern.

function joinAlternatives(...groups: string[]): string {
  return `(?:${groups.join('|')})`;
}

export const CARD_ISSUER = joinAlternatives(
  'chase|citi(?:bank|cards?)?|amex|american express|discover|capital ?one|barclay\\w*|bk of amer|bank of america',
  'bofa|wells fargo|wf bus|u\\.?s\\.? bank|td bank|pnc|truist|fnbo|1st natl bk|nfcu|navy federal|elan|cardmember',
  'synchrony\\w*|syncb|syf|comenity|bread financial|cbna|apple ?card|gs ?bank|bilt|credit one|merrick',
  'mission lane|premier bankcard|brex|divvy|capital on tap',
);

/** Stores with their own credit card. Such a name is a card payment only directly before a payment word. */
export const STORE_CARD = joinAlternatives(
  "home ?depot|lowe'?s|menards|tractor supply|best ?buy|staples|office depot|wayfair|sam'?s ?club",
  "kohl'?s|macy'?s|nordstrom|jcpenney|sears|tjx|target|shell|chevron|exxon ?mobil",
);

const CAR_MAKER = joinAlternatives(
  'toyota|lexus|honda|acura|nissan|ford|gm|hyundai|kia|subaru|mazda|vw|volkswagen|audi|bmw|mercedes-benz',
  'chrysler|stellantis|volvo|tesla|carmax|deere|kubota',
);

export const LENDER = joinAlternatives(
  `${CAR_MAKER}(?: motors?| auto)? ?(?:fin(?:an\\w*|cl)?|cr(?:edit)?|cap(?:ital)?|acc\\w*tance|pmt|ach)`,
  '(?:chase|wells fargo|capital one|td) auto|ally (?:financial|paymt|payment)|santander consumer|bridgecrest',
  'tmcc|hmfusa|kmfusa|mbfs|bmwfs|nmac|westlake (?:fin|port)\\w*|credit ?acceptance',
  'navient|nelnet|mohela|aidvantage|edfinancial|fedloan|sallie ?mae|dept (?:of )?education',
  '(?:dba)?mr\\.? ?cooper|pennymac|newrez|loancare|loandepot|quicken loans',
  'sba eidl|ondeck|kabbage|fundbox|lending ?club|upstart|best egg|lightstream|onemain',
);

/** Brokers and savings banks. Names that other businesses share, such as Fidelity, need a second word. */
export const INVESTMENT_FIRM = joinAlternatives(
  'vanguard (?:buy|sell|invest\\w*)|fidelity (?:invest|brok)\\w*|fid bkg|moneyline|moneylink|charles schwab',
  'schwab (?:bank|brok\\w*)|e\\W?trade|ameritrade|merrill (?:lynch|edge)|edward jones|interactive brok\\w*|mspbna',
  'robinhood|webull|m1 finance|coinbase|betterment|wealthfront|acorns|stash capital|treasury ?direc\\w*',
  'goldman sachs ba\\w*|marcus (?:by|goldman|savings)|ally bank|americanexpress transfer|healthequity',
);
