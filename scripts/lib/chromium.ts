import {requireChromium} from './prerequisites';

export const PHONE = {
  viewport: {width: 390, height: 844},
  locale: 'en-IE',
  timezoneId: 'Europe/Lisbon',
};

export const launchOptions = () => ({
  executablePath: requireChromium(),
  // The map needs WebGL, which a machine without a GPU has only in software.
  args: [
    '--use-gl=angle',
    '--use-angle=swiftshader-webgl',
    '--enable-unsafe-swiftshader',
    '--disable-quic',
  ],
});
