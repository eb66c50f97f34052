import type { SceneContext } from './defineScenes';

const LONG_PRESS_MS = 900;

export async function longPressLine({ page }: SceneContext, segmentIndex: number): Promise<void> {
  await page.getByTestId(`segment-${segmentIndex}`).click({ delay: LONG_PRESS_MS });
}

export async function waitForText({ page }: SceneContext, text: string): Promise<void> {
  await page.getByText(text).last().waitFor();
}

export async function openLive({ page }: SceneContext): Promise<void> {
  await page.getByText('Packaging supplier call').click();
  await page.getByRole('timer').waitFor();
}
