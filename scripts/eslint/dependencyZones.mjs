// For each directory of src/, the directories of src/ that it may import besides itself.
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'store', 'catalog', 'ui', 'styles', 'tools', 'i18n'],
  screens: ['store', 'catalog', 'ui', 'styles', 'tools', 'i18n'],
  integrations: ['store', 'catalog', 'styles', 'tools', 'i18n'],
  store: ['catalog', 'styles', 'tools', 'i18n'],
  ui: ['styles', 'tools', 'i18n'],
  catalog: ['tools', 'i18n'],
  device: ['tools', 'i18n'],
  tools: ['i18n'],
  styles: [],
  data: [],
  i18n: []
}

/** The zones of `import-x/no-restricted-paths`. */
export const dependencyZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map((name) => `./${name}`),
    message: `src/${directory} may import only: ${allowedDirectories.join(', ') || 'itself'}.`
  })),
  {
    target: './src/App.jsx',
    from: ['./src/data', './src/device'],
    message: 'Only index.js imports the device adapters and the bundled catalog.'
  },
  {
    target: ['./src', './index.js'],
    from: ['./dev', './e2e', './scripts', './test'],
    message: 'The app must work with the development tooling deleted.'
  }
]
