import { getDistanceMetres, type Position } from '@nightpin/core';
import { BASE_POPULATION } from '../../db/repositories/search/destinationIndexing.repository';
import type {
  Destination,
  DestinationMatch,
} from '../../db/repositories/search/destinations.repository';
import type { Venue } from '../../db/repositories/search/venues.repository';
import { MAX_SUGGESTIONS } from '../listSizes';
import type { Candidate, Target } from './search.types';

const INHABITANTS_PER_HOTEL = 1500;
const COMPLETE_NAME_BONUS = 1.5;
const COMPLETE_ALTERNATE_NAME_BONUS = 0.8;
const ACCENT_BONUS = 0.7;
const PARTIAL_ALTERNATE_NAME_PENALTY = 2;
const CORRECTED_ALTERNATE_NAME_PENALTY = 1.5;
const PARTIAL_AREA_NAME_PENALTY = 1;
const VENUE_SCORES = { hotel: 1.5, place: 3.5 };
const VENUE_CITY_WEIGHT = 0.03;
const PHRASE_BONUS = 0.2;
const NAMED_AREA_WEIGHT = 0.025;
const GUESSED_AREA_PENALTY = 1;
const MIN_STRONG_SCORE = 4;
const MIN_WELL_KNOWN_POPULARITY = { ownName: 5, alternateName: 6 };
const MAX_PROXIMITY_BONUS = 0.4;
const HALF_PROXIMITY_METRES = 100_000;

/** Prominence, raised as if each hotel added inhabitants, so that a resort outranks a larger town. */
export function getPopularity({ prominence, population, hotelCount }: Destination): number {
  return (
    prominence +
    Math.log10(1 + (hotelCount * INHABITANTS_PER_HOTEL) / (population + BASE_POPULATION))
  );
}

function scoreName({ kind, isComplete, isAlternate }: DestinationMatch): number {
  if (isComplete) return isAlternate ? COMPLETE_ALTERNATE_NAME_BONUS : COMPLETE_NAME_BONUS;
  const areaPenalty = kind === 'city' ? 0 : PARTIAL_AREA_NAME_PENALTY;
  return -areaPenalty - (isAlternate ? PARTIAL_ALTERNATE_NAME_PENALTY : 0);
}

export function scoreDestination(match: DestinationMatch): Candidate {
  return { target: match, score: getPopularity(match) + scoreName(match) };
}

/** Scores a venue by the share of its name that `words` cover. */
export function scoreVenue(venue: Venue, words: string[]): Candidate {
  const text = words.join(' ');
  const coverage = Math.min(1, text.length / venue.searchName.length);
  const phraseBonus = venue.searchName.includes(text) ? PHRASE_BONUS : 0;
  const cityBonus = venue.cityProminence * VENUE_CITY_WEIGHT;
  const kindScore = VENUE_SCORES[words.includes('hotel') ? 'hotel' : venue.kind];
  return { target: venue, score: kindScore + coverage + phraseBonus + cityBonus };
}

/** Scores a venue that lies in an area that the query names besides `words`. */
export function scoreVenueInArea(venue: Venue, words: string[], area: DestinationMatch): Candidate {
  const { score } = scoreVenue(venue, words);
  const areaScore =
    getPopularity(area) * NAMED_AREA_WEIGHT - (area.isComplete ? 0 : GUESSED_AREA_PENALTY);
  return { target: venue, score: score - PHRASE_BONUS + areaScore };
}

/** Big cities have so many foreign names that one of them is close to most typos. */
export function scoreCorrectedDestination(match: DestinationMatch): Candidate {
  const { score } = scoreDestination(match);
  return {
    target: match,
    score: match.isAlternate ? score - CORRECTED_ALTERNATE_NAME_PENALTY : score,
  };
}

/** A sight, or a town of ten thousand, is so likely to be meant that no further hotel is sought. */
export function isStrongMatch({ target, score }: Candidate): boolean {
  return (
    score >= MIN_STRONG_SCORE &&
    (!('prominence' in target) || getPopularity(target) >= MIN_STRONG_SCORE)
  );
}

/** For an implausible match, such as part of a village's foreign name, a typo is likelier. */
export function isPlausibleMatch({ score }: Candidate): boolean {
  return score >= VENUE_SCORES.hotel;
}

/** A town of 100,000 by its own name, or a city of a million by any. */
export function isWellKnown(match: DestinationMatch): boolean {
  return (
    getPopularity(match) >=
    MIN_WELL_KNOWN_POPULARITY[match.isAlternate ? 'alternateName' : 'ownName']
  );
}

function getLatinInitial(text: string): string | undefined {
  return /[a-z]/.exec(text.normalize('NFD').toLowerCase())?.[0];
}

/**
 * GeoNames lists former names and codes among a city's translations: Dayton was once Venice.
 * Unlike them, a translation usually keeps the initial.
 */
function isDoubtfulAlias({ target }: Candidate, rank: number, typedInitial?: string): boolean {
  if (target.kind !== 'city' || !target.isAlternate) return false;
  if (!typedInitial || typedInitial === getLatinInitial(target.name)) return false;
  return target.isComplete ? rank > 0 : !isWellKnown(target);
}

function scoreProximity(position: Position, near?: Position): number {
  if (!near) return 0;
  return MAX_PROXIMITY_BONUS / (1 + getDistanceMetres(position, near) / HALF_PROXIMITY_METRES);
}

/** Typed accents distinguish Münster from Munster. */
function scoreAccents(name: string, typedAccents: string[]): number {
  return typedAccents.some(letter => name.toLowerCase().includes(letter)) ? ACCENT_BONUS : 0;
}

/** Returns the best distinct targets, best first. */
export function rankCandidates(
  candidates: Candidate[],
  typedText: string,
  near?: Position,
): Target[] {
  const typedAccents =
    typedText
      .normalize()
      .toLowerCase()
      .match(/(?![a-z])\p{Script=Latin}/gu) ?? [];
  const typedInitial = getLatinInitial(typedText);
  const sorted = candidates
    .map(({ target, score }) => ({
      target,
      score: score + scoreAccents(target.name, typedAccents) + scoreProximity(target, near),
    }))
    .sort((a, b) => b.score - a.score || (a.target.id < b.target.id ? -1 : 1));
  const credible = sorted.filter(
    (candidate, rank) => !isDoubtfulAlias(candidate, rank, typedInitial),
  );
  const ranked = credible.length > 0 ? credible : sorted;
  const targets = new Map(ranked.map(({ target }) => [`${target.kind} ${target.id}`, target]));
  return [...targets.values()].slice(0, MAX_SUGGESTIONS);
}
