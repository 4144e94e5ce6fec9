// The words that give a phrase its structure. All are in the form of `Token.word`.

function splitList(list: string): string[] {
  return list.split(/,\s*/);
}

export function createWordSet(list: string): ReadonlySet<string> {
  return new Set(splitList(list));
}

const CUE_PHRASES = {
  filler: `um, umm, uh, er, hmm, oh, like, just, so, okay, ok, hey, hey siri, please, yeah, well, i, ive, im, we, also, ish,
    thanks, thank you, can you, could you, i need to, i want to, let me, milepenny, earlier, another, finally,
    with apple pay, with google pay`,
  command: 'log, add, record, enter, note, track, create, save, put down, put in, make a note',
  approximation: 'about, around, roughly, approximately, maybe, almost, nearly, exactly, only',
  correction: `no, wait, no wait, i mean, i meant, actually, sorry, oops, make that, make it, scratch that, correction,
    or rather, change that to`,
  preposition: `at, from, to, for, on, with, by, in, via, through, near, next to, after, before, during, using, because,
    while, between, over to, out to, down to, up to, back to, back from, over at, off, into, then, including, not`,
  addition: 'plus',
  purchase: `spent, spend, bought, buy, purchased, purchase, got, grabbed, picked up, ordered, had, ate, expense,
    new expense, dropped, booked, renewed, took, put, stopped, signed up, subscribed, treated`,
  payment:
    'paid, pay, payed, paid out, sent, gave, venmoed, zelled, wired, hired, tipped, made a payment, wrote a check',
  price: `cost, costs, cost me, charged, charged me, billed me, ran me, was, it was, that was, is, its, it cost, it cost me, were,
    came to, it came to, came out to, comes to, worth, worth of`,
  total: 'total, in total, altogether, totaling, total of, total was',
  refund: 'refund, refunded, refunded me, returned',
  receipt: `got paid, get paid, been paid, was paid, received, earned, income, new income, revenue, collected, deposited,
    earnings, payout, cashed out, sold, brought in, took in, pulled in, came in, came through, paycheck,
    got a check, got a payment, got a deposit, got tipped, invoiced, direct deposit, royalties, royalty`,
  paymentToUser: `paid me, paid us, payed me, sent me, sent us, gave me, tipped me, venmoed me, zelled me, wired me,
    wrote me, cut me, handed me, paid their, paid his, paid her, paid my invoice, sent over`,
  earning: 'made, cleared, grossed',
  driving: 'drove, driven, mileage, odometer, drove back',
  movement: 'trip, new trip, drive, driving, went, traveled, travelled, headed, ran, did, logged',
  roundTrip:
    'round trip, roundtrip, and back, there and back, and back home, and then back, out and back, both ways',
  eachWay: 'each way, each direction, per way',
  oneWay: 'one way, oneway',
};

export type Cue = keyof typeof CUE_PHRASES;

export const CUE_ENTRIES = Object.entries(CUE_PHRASES).flatMap(([cue, list]) =>
  splitList(list).map((phrase) => ({ words: phrase.split(' '), value: cue as Cue })),
);

export const DETERMINERS = createWordSet('a, an, the, my, our, some, his, her, their, this, that');

/** Words that describe an expense and are not expected in a business's name. */
export const PURPOSE_WORDS =
  createWordSet(`client, clients, customer, business, work, job, team, crew, meeting, new,
  monthly, annual, yearly, subscription, bill, invoice, fee, fees, order, receipt, renewal, lunch, dinner, breakfast,
  ride, ticket, tickets, stuff, cash, card, check, deposit, payment, it, me, them, him, tip, tips, gas, rent`);

/** Category keywords that can also be the payee: "paid my accountant". */
export const OCCUPATIONS =
  createWordSet(`accountant, bookkeeper, cpa, preparer, lawyer, attorney, notary, mechanic,
  helper, assistant, subcontractor, contractor, freelancer, laborer, courier, shooter`);

export const PAYMENT_NOUNS = createWordSet(
  'check, payment, deposit, retainer, tip, tips, bonus, transfer, venmo, zelle',
);

export const PAYMENT_METHODS =
  createWordSet(`cash, check, card, credit, debit, visa, amex, mastercard, venmo, zelle,
  paypal, stripe, square, ach, wire, transfer`);

/** A number before one of these is a quantity, a size or a time. */
export const QUANTITY_UNITS =
  createWordSet(`gallon, gallons, gal, quart, quarts, liter, liters, pound, pounds, lb, lbs,
  ounce, ounces, oz, ton, tons, foot, feet, ft, inch, inches, yard, yards, square, box, boxes, bag, bags, roll, rolls,
  sheet, sheets, pack, packs, case, cases, can, cans, tube, tubes, ream, reams, pair, pairs, piece, pieces, bundle,
  bundles, bucket, buckets, dozen, minute, minutes, hour, hours, day, days, night, nights, week, weeks, month, months,
  year, years, people, guests, percent, am, pm, oclock, x, kilometers, km, kwh, volt, amp, watt, gig, gigabyte, terabyte,
  times, stops, rides, trips, deliveries, orders`);

/** A whole number after one of these identifies something. */
export const IDENTIFIER_WORDS =
  createWordSet(`invoice, check, order, number, store, room, suite, unit, apartment, pump,
  table, gate, terminal, highway, route, interstate, exit, lot, pier, building, form, size, iphone, windows, ending`);

export const STREET_WORDS =
  createWordSet(`street, st, avenue, ave, road, rd, boulevard, blvd, lane, ln, court, way,
  drive, place, parkway, circle, terrace, broadway, floor`);

/** After "to", one of these starts a purpose and not a destination. */
export const PURPOSE_VERBS =
  createWordSet(`see, meet, visit, pick, get, buy, drop, deliver, shoot, do, give, look,
  check, fix, repair, install, inspect, show, bid, quote, measure, return, grab, attend, teach, mail, ship, deposit,
  sign, scout, photograph, clean, finish, help, talk, discuss, go, make, take, bring, haul, set, walk, tutor, mow, film, park, rent, renew, print`);
