// Runs the model test without Jest, which is several times faster, and prints what it reached.
import { loadTypeScript } from '../../bench/loadTypeScript.mjs';

const coverage = await loadTypeScript('test/model/checkTimeBank.ts').checkTimeBank();
console.table(Object.fromEntries([...coverage].sort()));
