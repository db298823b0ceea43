// `phrase` and `wordMap` learn their words when a module loads, and Metro loads a module only at its first use.
// The scan passes over words that it has not learnt, so every module that has such words is loaded here first.
import './amounts';
import './calendar';
import './clocks';
import './currency-words';
import './dates';
import './days';
import './holidays';
import './lengths';
import './numbers';
import './place';
import './when-clocks';
import './when-days';
import './when';
