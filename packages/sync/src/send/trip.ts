/** One record on its way. */
export type Trip = {
  id: string;
  signal: AbortSignal;
  /** It only deletes or hides the record. The rest waits for a trip of its own. */
  urgent: boolean;
  /** The newest change that the current request rests on. */
  order: number;
  /** Of the uploads in flight, by media id. */
  sentBytes: Map<string, number>;
};
