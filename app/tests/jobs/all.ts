import { describeFolder } from '../describeFolder';

describeFolder(__dirname);
