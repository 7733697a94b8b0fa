import { cityNames } from '@fleet/contracts';
import { InvalidArgumentError, Option } from 'commander';

export function cityOption(): Option {
  return new Option('--city <city>', 'the city').choices(cityNames).makeOptionMandatory();
}

export function numberBetween(min: number, max: number): (text: string) => number {
  return (text) => {
    const value = Number(text);
    if (text.trim() && value >= min && value <= max) return value;
    throw new InvalidArgumentError(`Give a number from ${min} to ${max}.`);
  };
}
