import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';

const LOWEST_PORT = 20_000;
const RANGE_COUNT = 101;
const PORTS_PER_RANGE = 100;

/**
 * Finds a port for a server that will listen a few seconds later. Each process has a range of its own, below the
 * system's ephemeral ports, so that no other socket takes the port in between.
 */
export function findFreePort(host: string): Promise<number> {
  const firstPort = LOWEST_PORT + (process.pid % RANGE_COUNT) * PORTS_PER_RANGE;
  // Two process ids can map to one range, so the search does not start at its first port.
  const offset = randomInt(PORTS_PER_RANGE / 2);
  return getPort({ host, port: portNumbers(firstPort + offset, firstPort + PORTS_PER_RANGE - 1) });
}
