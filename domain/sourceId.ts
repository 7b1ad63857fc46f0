import {parse, v5} from 'uuid';

const NAMESPACE = parse('7c1f0a52-3b8e-4d6a-9f41-5e2c8b90d7a3');

/** An imported record's id: the same for the same source on every device. */
export const sourceId = (key: string) => v5(key, NAMESPACE);

/** The app's own ids are random (version 4), and these are version 5. */
export const isSourceId = (id: string) => id[14] === '5';
