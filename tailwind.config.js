const { colors } = require('./src/components/ui/palette.ts');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.tsx', './dev/panel/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors,
      // On a phone each weight of a loaded font is a separate family.
      fontFamily: {
        grotesk: 'SpaceGrotesk_400Regular',
        'grotesk-medium': 'SpaceGrotesk_500Medium',
        'grotesk-semibold': 'SpaceGrotesk_600SemiBold',
        'grotesk-bold': 'SpaceGrotesk_700Bold',
      },
    },
  },
};
