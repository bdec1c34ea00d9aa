import type {FeatureRoutes} from '../../navigation/types';
import {ApsCalculatorScreen} from './ApsCalculatorScreen';
import {ApsHistoryScreen} from './ApsHistoryScreen';
import {ApsResultsScreen} from './ApsResultsScreen';
import {UniversityScoresScreen} from './UniversityScoresScreen';

export const apsRoutes: FeatureRoutes = {
  ApsCalculator: ApsCalculatorScreen,
  ApsResults: ApsResultsScreen,
  ApsHistory: ApsHistoryScreen,
  UniversityScores: UniversityScoresScreen,
};
