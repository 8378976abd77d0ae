export interface SensorTables {}
