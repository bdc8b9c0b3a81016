import type { Coordinates, Intent, Place } from '../services/apiTypes';
import { calculateDistanceM } from './distance';
import type { Candidate } from './types';

export const RESULT_COUNT = 3;

const WEIGHTS = { relevance: 0.35, rating: 0.3, proximity: 0.2, priceFit: 0.15 };
const DEFAULT_RELEVANCE = 0.5;
const DEFAULT_RATING = 3;
const MAX_RATING = 5;
const POOR_PRICE_FIT = 0.3;

export interface RankingOptions {
  intent: Intent;
  origin: Coordinates;
  radiusKm: number;
  /** By place id. A place without an entry has the default relevance. */
  relevance: Record<string, number>;
}

/** Orders `places` by fewest unmet criteria, score and distance. "Closest" skips the score. */
export function rankPlaces(places: Place[], options: RankingOptions): Candidate[] {
  const usesScore = options.intent.sortBy === 'score';
  return places
    .map(place => {
      const distanceM = calculateDistanceM(options.origin, place);
      return { place, distanceM, score: calculateScore(place, distanceM, options) };
    })
    .sort(
      (first, second) =>
        first.place.unmetCriteria.length - second.place.unmetCriteria.length ||
        (usesScore ? second.score - first.score : 0) ||
        first.distanceM - second.distanceM,
    );
}

function calculateScore(place: Place, distanceM: number, options: RankingOptions): number {
  const { intent, radiusKm, relevance } = options;
  return (
    WEIGHTS.relevance * (relevance[place.placeId] ?? DEFAULT_RELEVANCE) +
    WEIGHTS.rating * ((place.rating ?? DEFAULT_RATING) / MAX_RATING) +
    WEIGHTS.proximity * Math.max(0, 1 - distanceM / (radiusKm * 1000)) +
    WEIGHTS.priceFit * calculatePriceFit(place.priceLevel, intent.maxPriceLevel)
  );
}

function calculatePriceFit(priceLevel: number | null, maxPriceLevel: number | null): number {
  const fitsBudget = maxPriceLevel === null || (priceLevel !== null && priceLevel <= maxPriceLevel);
  return fitsBudget ? 1 : POOR_PRICE_FIT;
}
