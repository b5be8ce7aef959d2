/** The device's time, in milliseconds since 1970 UTC. Handed in, so that tests can move it. */
export type Clock = () => number;
