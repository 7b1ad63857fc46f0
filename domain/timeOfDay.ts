/** A wall time, long past, at which the clock read HH:mm. */
export const wallOfTime = (time: string) =>
  Date.parse(`2000-01-01T${time}:00Z`);

/** HH:mm of a wall time. */
export const timeOf = (wall: number) =>
  new Date(wall).toISOString().slice(11, 16);
