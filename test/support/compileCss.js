const { execFileSync } = require('node:child_process');

/** Compiles the app's classes once, as Metro would for iOS. */
module.exports = () => {
  const tailwind = [require.resolve('tailwindcss/lib/cli'), '-i', 'src/global.css'];
  process.env.APP_CSS = execFileSync(process.execPath, tailwind, {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
};
