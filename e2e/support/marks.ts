export {TYPICAL_MARKS} from '../../test/factories/marks';
