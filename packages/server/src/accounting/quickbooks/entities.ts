// The parts of QuickBooks' records that Haulyard reads or writes. Money is a number in major units.
export interface Ref {
  value: string;
  name?: string;
}

export interface Saved {
  Id: string;
  SyncToken: string;
  MetaData: { CreateTime: string; LastUpdatedTime: string };
  /** In the change feed, where a deleted record has only its id. */
  status?: 'Deleted';
}

export interface Address {
  Line1?: string;
  Line2?: string;
  Line3?: string;
  Line4?: string;
  Line5?: string;
  City?: string;
  CountrySubDivisionCode?: string;
  PostalCode?: string;
}

export interface Line {
  Amount: number;
  Description?: string;
  DetailType?: string;
  SalesItemLineDetail?: {
    ItemRef: Ref;
    Qty: number;
    UnitPrice: number;
    ServiceDate?: string;
    TaxCodeRef?: Ref;
  };
  LinkedTxn?: { TxnId: string; TxnType: string }[];
}

export interface Transaction extends Saved {
  CustomerRef: Ref;
  TxnDate: string;
  TotalAmt: number;
  Line?: Line[];
  PrivateNote?: string;
}

export interface Sale extends Transaction {
  DocNumber: string;
  DueDate?: string;
  Balance: number;
  RemainingCredit?: number;
  CustomerMemo?: { value: string };
  TxnTaxDetail?: { TxnTaxCodeRef?: Ref; TotalTax: number };
  GlobalTaxCalculation?: 'TaxExcluded';
  AllowOnlineCreditCardPayment?: boolean;
  AllowOnlineACHPayment?: boolean;
}

export interface Entities {
  Account: Saved & { Name: string; FullyQualifiedName?: string; AccountType: string };
  CompanyInfo: Saved & { CompanyName: string; Country: string };
  CreditMemo: Sale;
  Customer: Saved & {
    DisplayName: string;
    FullyQualifiedName: string;
    Active: boolean;
    ParentRef?: Ref;
    PrimaryEmailAddr?: { Address: string };
    PrimaryPhone?: { FreeFormNumber: string };
    BillAddr?: Address;
    ShipAddr?: Address;
    SalesTermRef?: Ref;
    BalanceWithJobs?: number;
  };
  Invoice: Sale;
  Item: Saved & { Name: string; FullyQualifiedName?: string; Type: string; IncomeAccountRef?: Ref };
  Payment: Transaction & { UnappliedAmt: number; PaymentRefNum?: string };
  Preferences: Saved & { TaxPrefs?: { UsingSalesTax?: boolean }; CurrencyPrefs?: { HomeCurrency?: Ref } };
  TaxCode: Saved & { Name: string };
}

export type Entity = keyof Entities;
