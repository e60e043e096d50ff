const appLayers = ['navigation', 'screens', 'components', 'hooks', 'store|api|services', 'theme|i18n|utils'];

const downwardOnly = appLayers.slice(1).map((layer, index) => ({
  name: `app-${layer.replaceAll('|', '-')}-imports-downward`,
  severity: 'error',
  from: { path: `^app/src/(${layer})/` },
  to: { path: `^app/src/(${appLayers.slice(0, index + 1).join('|')})/` },
}));

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    ...downwardOnly,
    forbid('no-cycles', {}, { circular: true }),
    forbid('core-stands-alone', { path: '^core/src' }, { path: '^(app|server)/' }),
    forbid('core-runs-anywhere', { path: '^core/src' }, { dependencyTypes: ['core'] }),
    forbid('app-reaches-server-by-http', { path: '^app/src' }, { path: '^server/' }),
    forbid('server-knows-no-app', { path: '^server/src' }, { path: '^app/' }),
    forbid(
      'only-api-knows-http',
      { path: '^app/src', pathNot: '^app/src/api/' },
      { path: 'node_modules/axios' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
