import { GeneratedDrill } from '@/src/components/drill/GeneratedDrill';
import { generateCategoryDrill } from '@/src/data/drills';
import type { ScreenProps } from '@/src/navigation/routes';
import { drillStrings } from '@/src/strings/drill';

export function CategoryDrillScreen({ route }: ScreenProps<'CategoryDrill'>) {
  const { category } = route.params;
  return (
    <GeneratedDrill
      key={category}
      title={drillStrings.categories[category]}
      generateExercises={(progress, today) => generateCategoryDrill(progress, category, today)}
    />
  );
}
