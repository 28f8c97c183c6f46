import type {
  Guide,
  GuideChoiceNode,
  GuideNode,
  GuideResultNode,
  GuideSpeedNode,
} from '../../types/guidance';

export const MAX_SPEED_KMH = 400;

export interface GuideAnswer {
  /** The answer as the user reads it. */
  label: string;
  next: string;
}

export interface GuideProgress {
  answeredSteps: { question: string; label: string }[];
  currentNodeId: string;
  currentNode: GuideChoiceNode | GuideSpeedNode | GuideResultNode;
}

function getNode(guide: Guide, nodeId: string): GuideNode {
  const node = guide.nodes[nodeId];
  if (!node) throw new Error(`guide "${guide.id}" has no node "${nodeId}"`);
  return node;
}

export function followGuide(guide: Guide, answers: GuideAnswer[]): GuideProgress {
  let currentNodeId = guide.start;
  const answeredSteps = answers.map(({ label, next }) => {
    const node = getNode(guide, currentNodeId);
    if (node.type === 'result') throw new Error(`result node "${currentNodeId}" takes no answer`);
    currentNodeId = next;
    return { question: node.question, label };
  });
  return { answeredSteps, currentNodeId, currentNode: getNode(guide, currentNodeId) };
}

/** Reads a whole number of km/h from 1 to MAX_SPEED_KMH, or returns undefined. */
export function parseSpeed(input: string): number | undefined {
  const digits = /^\s*(\d+)\s*(км\/ч)?\s*$/i.exec(input)?.[1];
  const speedKmh = Number(digits);
  return speedKmh >= 1 && speedKmh <= MAX_SPEED_KMH ? speedKmh : undefined;
}

export function answerSpeedQuestion(
  node: GuideSpeedNode,
  limitKmh: number,
  measuredKmh: number,
): GuideAnswer {
  const excessKmh = measuredKmh - limitKmh;
  const band = node.bands.find(({ upToKmh }) => upToKmh === undefined || excessKmh <= upToKmh);
  if (!band) throw new Error(`no band covers excessKmh ${excessKmh}`);

  const excess = excessKmh > 0 ? `превышение на ${excessKmh} км/ч` : 'превышения нет';
  return { label: `${measuredKmh} км/ч при ограничении ${limitKmh}: ${excess}`, next: band.next };
}
