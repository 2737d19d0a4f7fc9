import {readFileSync} from 'node:fs';
import {createServer} from 'node:http';
import {basename} from 'node:path';
import {getLoopbackUrl, type Ports} from '../ports';

export interface PreviewConfig {
  ports: Ports;
  clockOffsetSeconds: number;
}

const FONT_PATHS = [
  'assets/fonts/Inter-Regular.ttf',
  'assets/fonts/Inter-SemiBold.ttf',
  'assets/fonts/Inter-Bold.ttf',
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
];

export function getBundleUrl(ports: Ports): string {
  return `${getLoopbackUrl(ports.metro)}/dev/preview/index.bundle?platform=web&dev=true`;
}

function renderAppPage({ports, clockOffsetSeconds}: PreviewConfig): string {
  const fontFaces = FONT_PATHS.map(
    path =>
      `@font-face {font-family: '${basename(path, '.ttf')}'; src: url(/${basename(path)})}`,
  );
  return readFileSync('dev/preview/app.html', 'utf8')
    .replace('/* font faces */', fontFaces.join('\n'))
    .replace('PREVIEW_CONFIG', JSON.stringify({ports, clockOffsetSeconds}))
    .replace('BUNDLE_URL', getBundleUrl(ports));
}

/** Serves the phone frame at `/` and the app alone at `/app`. Metro serves the bundle. */
export function startPreviewServer(config: PreviewConfig): void {
  createServer((request, response) => {
    const fontPath = FONT_PATHS.find(
      path => request.url === `/${basename(path)}`,
    );
    if (fontPath) {
      response.writeHead(200, {'Content-Type': 'font/ttf'});
      response.end(readFileSync(fontPath));
      return;
    }
    response.writeHead(200, {'Content-Type': 'text/html; charset=utf-8'});
    response.end(
      request.url?.startsWith('/app')
        ? renderAppPage(config)
        : readFileSync('dev/preview/frame.html'),
    );
  }).listen(config.ports.preview, '127.0.0.1');
}
