import { checkAutolinking, checkPrebuild } from './nativeProjects';
import { checkNativeSyntax } from './nativeSyntax';
import { checkPhoneBundles } from './phoneBundles';

/** Checks as much of the phone builds as is possible without the platform SDKs. */
async function runChecks(): Promise<void> {
  await checkNativeSyntax();
  checkAutolinking();
  checkPrebuild();
  checkPhoneBundles();
  console.log('Native syntax, autolinking, prebuild output and phone bundles are as expected.');
}

void runChecks();
