const path = require('node:path');
const CompressionPlugin = require('compression-webpack-plugin');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const webpack = require('webpack');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

const RULES = [
  {
    // React Native libraries mix require() into ES modules and omit file extensions.
    test: /\.js$/,
    type: 'javascript/auto',
    resolve: {fullySpecified: false},
  },
  {
    // The stack navigator probes for an export that react-native-web does not have.
    test: /InteractionManager\.js$/,
    parser: {importExportsPresence: false},
  },
  {
    test: /\.js$/,
    exclude: /node_modules[/\\](?!react-native-circular-progress)/,
    loader: 'babel-loader',
    options: {
      configFile: false,
      presets: [['@babel/preset-react', {runtime: 'automatic'}]],
      plugins: ['react-native-paper/babel'],
    },
  },
  {test: /MaterialDesignIcons\.json$/, loader: path.join(__dirname, 'glyphMapSubsetLoader.js')},
  {test: /\.(png|svg)$/, type: 'asset/resource'},
  {
    test: /\.ttf$/,
    type: 'asset/resource',
    loader: path.join(__dirname, 'fontSubsetLoader.js'),
    generator: {filename: 'assets/[name].[contenthash].woff2'},
  },
];

module.exports = (_environment, {mode = 'production'}) => {
  const isProduction = mode === 'production';
  return {
    mode,
    context: ROOT_DIRECTORY,
    entry: './index.web.js',
    devtool: isProduction ? false : 'cheap-source-map',
    cache: {type: 'filesystem', buildDependencies: {config: [__filename]}},
    stats: 'errors-warnings',
    performance: false,
    output: {
      path: path.join(ROOT_DIRECTORY, 'dist/web'),
      publicPath: '/app/',
      filename: 'assets/[name].[contenthash].js',
      assetModuleFilename: 'assets/[name].[contenthash][ext]',
      clean: true,
    },
    resolve: {
      alias: {'react-native$': 'react-native-web'},
      extensions: ['.web.js', '.js', '.json'],
    },
    module: {rules: RULES},
    // Routes require() their screens. Concatenating those would turn every use of an import into a function call.
    optimization: {concatenateModules: isProduction && {commonjs: false}},
    plugins: [
      new HtmlWebpackPlugin({template: 'web/index.html'}),
      new webpack.DefinePlugin({__DEV__: !isProduction}),
      new webpack.IgnorePlugin({resourceRegExp: /^\.\/locale$/, contextRegExp: /moment$/}),
      isProduction && new CompressionPlugin({test: /\.js$/}),
      isProduction && new CompressionPlugin({test: /\.js$/, algorithm: 'brotliCompress'}),
    ],
    // Paper, Gesture Handler and the icon set require optional packages inside try blocks.
    ignoreWarnings: [/Can't resolve '(@?expo|@?react-native-(vector-icons|reanimated|worklets))/],
    devServer: {
      host: 'localhost',
      port: 8080,
      static: false,
      historyApiFallback: {index: '/app/', disableDotRule: true},
      proxy: [{context: (pathname) => !pathname.startsWith('/app'), target: 'http://127.0.0.1:8000'}],
    },
  };
};
