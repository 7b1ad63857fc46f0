const path = require('node:path');

const {PALETTES} = require('./constants/theme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['app', 'components', 'services'].map(folder =>
    path.join(__dirname, folder, '**/*.tsx'),
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(PALETTES.light).map(name => [name, `var(--${name})`]),
      ),
      borderRadius: {card: '14px', sheet: '20px'},
      fontSize: {
        caption: ['13px', '18px'],
        label: ['15px', '21px'],
        body: ['17px', '25px'],
        heading: ['22px', '28px'],
        title: ['28px', '34px'],
        wordmark: ['42px', '50px'],
      },
    },
  },
};
