export interface RecurringTables {}
