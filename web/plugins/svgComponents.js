import { readFile } from 'node:fs/promises';

/** Makes an imported SVG file a component, by the transformer that phones use. */
export const svgComponents = () => ({
  name: 'svg-components',
  enforce: 'pre',
  load: {
    filter: { id: /\.svg$/ },
    async handler(filename) {
      const { createTransformer } =
        await import('react-native-svg-transformer');
      const toComponent = createTransformer({ transform: ({ src }) => src });
      const src = await readFile(filename, 'utf8');
      return { code: await toComponent({ src, filename }), moduleType: 'jsx' };
    },
  },
});
