import type { ColumnType, Generated } from 'kysely';

/** Read as ISO text, written as that or a Date. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;
export type DefaultTimestamp = ColumnType<string, Date | string | undefined, Date | string>;

/** Written with JSON.stringify, since pg would send an array as a PostgreSQL array. */
export type Json<Value> = ColumnType<Value, string, string>;
export type DefaultJson<Value> = ColumnType<Value, string | undefined, string>;

export interface CompanyRow {
  companyId: Generated<string>;
}

export interface CompanyRecord extends CompanyRow {
  id: Generated<string>;
}

/** `Fields`, each of which has a default in the database. */
export type Defaulted<Fields> = { [Name in keyof Fields]: Generated<Fields[Name]> };
