import {DEV_PORTS, type Ports} from '../../dev/ports';

/** A Wednesday in earnings season, 10:00 in New York. The stack's clocks start here. */
export const START_TIME = Date.parse('2027-01-27T15:00:00Z');

const PORT_OFFSET = 100;

export const TEST_PORTS = Object.fromEntries(
  Object.entries(DEV_PORTS).map(([name, port]) => [name, port + PORT_OFFSET]),
) as Ports;
