import path from 'node:path';
import HtmlWebpackPlugin from 'html-webpack-plugin';
import {DefinePlugin, type Configuration} from 'webpack';
import {ROOT} from './settings';

/** Two pages: the app alone at `/app`, and the dev page that frames it at `/`. */
export function webpackConfig(mode: 'development' | 'production') {
  const isDevelopment = mode === 'development';
  return {
    mode,
    context: ROOT,
    entry: {app: './dev/browser/index.tsx', index: './dev/page/index.tsx'},
    output: {
      path: path.join(ROOT, '.cache/web'),
      publicPath: '/',
      filename: 'dev/[name].js',
      assetModuleFilename: 'dev/[name][ext]',
    },
    devtool: isDevelopment && 'cheap-module-source-map',
    cache: {
      type: 'filesystem',
      cacheDirectory: path.join(ROOT, '.cache/webpack'),
      buildDependencies: {config: [__filename]},
    },
    resolve: {
      alias: {'react-native$': 'react-native-web'},
      extensions: ['.tsx', '.ts', '.js'],
    },
    module: {
      rules: [
        {
          test: /\.tsx?$/,
          loader: 'esbuild-loader',
          options: {target: 'es2022', jsx: 'automatic', tsconfigRaw: {}},
        },
        {
          // React Native libraries mix `require` into modules and keep their own web variants.
          test: /\.js$/,
          include: /node_modules/,
          type: 'javascript/auto',
          resolve: {fullySpecified: false, extensions: ['.web.js', '.js', '.json']},
        },
        {
          // Published as JSX.
          test: /react-native-animatable[\\/].*\.js$/,
          loader: 'esbuild-loader',
          options: {target: 'es2022', loader: 'jsx'},
        },
        // Inlined because a phone has its pictures with no connection.
        {test: /\.png$/, type: 'asset/inline'},
      ],
    },
    experiments: {css: true},
    plugins: [
      new DefinePlugin({__DEV__: isDevelopment}),
      new HtmlWebpackPlugin({
        template: 'dev/browser/index.html',
        filename: 'app/index.html',
        chunks: ['app'],
        favicon: 'src/assets/mark.svg',
      }),
      new HtmlWebpackPlugin({
        template: 'dev/page/index.html',
        chunks: ['index'],
        favicon: 'src/assets/mark.svg',
      }),
    ],
    // The icon package tries optional imports inside try/catch.
    ignoreWarnings: [{module: /@react-native-vector-icons/, message: /Can't resolve/}],
    // Only ever served on loopback, where readable stacks matter more than size.
    optimization: {minimize: false, concatenateModules: false},
    performance: false,
    stats: 'errors-warnings',
    infrastructureLogging: {level: 'warn'},
  } satisfies Configuration;
}
