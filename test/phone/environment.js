const { readFileSync } = require('node:fs');
const { chromium } = require('@playwright/test');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const { bundle } = require('../../scripts/bundle.ts');
const { chromiumOptions } = require('../../scripts/chromium.ts');
const fixtures = require('../fixtures/index.ts');

/** What iOS before 17.4 lacks. The workers lose it before the engine's script runs. */
const OLD_WEBKIT = 'delete Promise.withResolvers; delete ArrayBuffer.prototype.transferToFixedLength;';

/** Gives tests what cannot run inside Jest's sandbox: real SQLite, Chromium as the phone's web view, and fixtures. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  databases = new Map();

  async setup() {
    await super.setup();
    this.global.fixtures = fixtures;
    this.global.openSqlite = (path) => this.openSqlite(path);
    this.global.placeDatabase = (path, file) => this.placeDatabase(path, file);
    this.global.openWebView = (bridge) => this.openWebView(bridge);
  }

  /** A database outlives `jest.resetModules`, as a file outlives the app. */
  async openSqlite(path) {
    this.sqlite ??= await (await import('@sqlite.org/sqlite-wasm')).default();
    if (!this.databases.has(path)) this.databases.set(path, new this.sqlite.oo1.DB(':memory:'));
    return this.databases.get(path);
  }

  /** Puts a copy of a database file where the app will look for its own. */
  async placeDatabase(path, file) {
    const { pointer } = await this.openSqlite(path);
    const { capi, wasm } = this.sqlite;
    const bytes = new Uint8Array(readFileSync(file));
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    capi.sqlite3_deserialize(pointer, 'main', wasm.allocFromTypedArray(bytes), bytes.length, bytes.length, flags);
  }

  async openWebView(bridge) {
    const page = await (await (this.browser ??= chromium.launch(chromiumOptions()))).newPage();
    for (const [name, call] of Object.entries(bridge)) await page.exposeFunction(name, call);
    const options = { write: false, globalName: 'pageSide' };
    const { outputFiles } = await bundle('lib/platform/engine/bridge/pageSide.ts', 'pageSide.js', options);
    await page.goto(`file://${__dirname}/webView.html`);
    await page.addScriptTag({ content: outputFiles[0].text });
    await page.evaluate((prelude) => {
      const { Blob } = globalThis;
      globalThis.Blob = function (parts, options) {
        return new Blob([prelude, ...parts], options);
      };
      void globalThis.pageSide.hostWorkers(globalThis);
    }, OLD_WEBKIT);
    return page;
  }

  async teardown() {
    await (await this.browser)?.close();
    await super.teardown();
  }
};
