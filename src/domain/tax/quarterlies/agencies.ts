import type { Jurisdiction } from '../rates/types';

export interface Agency {
  /** Fits after "Pay" or "to". */
  name: string;
  paymentSiteName: string;
  paymentUrl: string;
}

/** Who is paid in each jurisdiction, and where. */
export const AGENCIES: Record<Jurisdiction, Agency> = {
  federal: {
    name: 'the IRS',
    paymentSiteName: 'IRS Direct Pay',
    paymentUrl: 'https://www.irs.gov/payments/direct-pay',
  },
  california: {
    name: 'California',
    paymentSiteName: 'FTB Web Pay',
    paymentUrl: 'https://www.ftb.ca.gov/pay/bank-account/index.asp',
  },
};
