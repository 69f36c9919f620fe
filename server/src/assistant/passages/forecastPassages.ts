import { findLocalForecast, type Area } from '@farol/core';
import { ANSWER_TEXTS } from '../answerTexts';
import {
  formatDate,
  getOutdatedCaveat,
  listAreaDates,
  type Passage,
  type RetrievalContext,
} from './passage';

function createForecastPassage(
  context: RetrievalContext,
  area: Area,
  date: string,
): Passage {
  const { language, hazardData } = context;
  const texts = ANSWER_TEXTS[language];
  const id = `forecast:${area.name}`;
  const dayName = formatDate(date, area, language);
  const forecast = findLocalForecast(
    hazardData.weather?.items ?? [],
    area.seat,
    date,
  )?.item;
  const day = forecast?.days.find(candidate => candidate.date === date);
  if (!forecast || !day) {
    return {
      id,
      text: texts.forecastUnavailable(area.name, dayName),
      sourceIds: [],
    };
  }
  const sentences = [
    texts.forecast(
      forecast.name,
      dayName,
      `${Math.round(day.minCelsius)} °C / ${Math.round(day.maxCelsius)} °C`,
    ),
  ];
  if (day.precipitationPercent !== null) {
    sentences.push(
      texts.rainProbability(`${Math.round(day.precipitationPercent)}%`),
    );
  }
  return {
    id,
    text: sentences.join(' '),
    sourceIds: [forecast.sourceId],
    fetchedAt: forecast.fetchedAt,
    caveat: getOutdatedCaveat(context, forecast.fetchedAt),
  };
}

export function listForecastPassages(
  context: RetrievalContext,
  area: Area,
): Passage[] {
  return listAreaDates(context, area).map(date =>
    createForecastPassage(context, area, date),
  );
}
