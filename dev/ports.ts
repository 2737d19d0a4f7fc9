export const DEV_PORTS = {
  api: 8000,
  provider: 8001,
  apiStandIn: 8002,
  smtp: 8025,
  inbox: 8026,
  preview: 8080,
  metro: 8081,
};

export type Ports = typeof DEV_PORTS;

export function getLoopbackUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}
