import { DUTCH } from './dutch';
import { ENGLISH } from './english';
import { FRENCH } from './french';
import { GERMAN } from './german';
import { ITALIAN } from './italian';
import { SPANISH } from './spanish';

export const VOCABULARIES = [ENGLISH, GERMAN, FRENCH, SPANISH, ITALIAN, DUTCH];
