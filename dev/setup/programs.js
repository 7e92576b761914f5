import { succeeds } from './run-program.js';

const canUseApt = () => process.getuid?.() === 0 && succeeds('apt-get -v', { quiet: true });

/**
 * Makes sure that a program from outside npm is there. It is installed where that needs no
 * password. Anywhere else this stops with the one line to run.
 */
export function requireProgram({ name, isPresent, debianPackage, unprivilegedInstall }) {
  if (isPresent()) return;
  console.log(`Installing ${name}.`);
  if (canUseApt()) {
    succeeds(
      `apt-get update -qq && DEBIAN_FRONTEND=noninteractive apt-get install -y -qq ${debianPackage}`,
    );
  }
  if (!isPresent() && unprivilegedInstall) succeeds(unprivilegedInstall);
  if (isPresent()) return;

  const installer = process.platform === 'darwin' ? 'brew install' : 'sudo apt-get install';
  console.error(`${name} is needed. Run this, then try again:\n  ${installer} ${debianPackage}`);
  process.exit(1);
}
