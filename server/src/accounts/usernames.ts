import { randomInt } from 'node:crypto';

const ADJECTIVES =
  `amber bold brave breezy bright brisk calm cheery clever cosmic cozy crisp curious daring dapper
  eager early fancy fleet fuzzy gentle glad golden grand happy hardy honest humble jolly keen kind lively lucky lunar
  mellow merry mighty misty nimble noble peppy plucky polite proud quick quiet rapid rosy rustic silver sleek snowy
  solar spry steady sunny swift tidy upbeat vivid warm wise witty zesty`.split(/\s+/);

const ANIMALS =
  `alpaca badger bison bobcat camel cheetah condor corgi coyote crane dingo dolphin eagle egret elk falcon
  ferret finch fox gazelle gecko giraffe hare hawk hedgehog heron ibex ibis jaguar kestrel koala lark lemur leopard
  llama lynx magpie marmot marten meerkat moose narwhal newt ocelot orca osprey otter owl panda pelican penguin puffin
  quail quokka rabbit raven robin salmon seal sparrow tiger toucan turtle wombat`.split(/\s+/);

const anyOf = (words: string[]): string | undefined => words[randomInt(words.length)];

export function randomUsername(): string {
  return `${anyOf(ADJECTIVES)}-${anyOf(ANIMALS)}-${randomInt(1000, 10_000)}`;
}
