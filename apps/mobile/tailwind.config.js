const { light, dark } = require('./src/lib/theme/palette.json');

const variables = (theme) =>
  Object.fromEntries(Object.entries(theme).map(([token, value]) => [`--${token}`, value]));

module.exports = {
  // This replaces Tailwind's palette, so a colour that is not a token has no class.
  theme: {
    colors: Object.fromEntries(Object.keys(light).map((token) => [token, `var(--${token})`])),
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(dark) },
      }),
  ],
};
