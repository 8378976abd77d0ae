export interface DriverTables {}
