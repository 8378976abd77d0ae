export interface PlannerTables {}
