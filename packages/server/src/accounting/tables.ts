export interface AccountingTables {}
