/** Rules read this and never the system's or the database's time. */
export interface Clock {
  now(): Date;
}
