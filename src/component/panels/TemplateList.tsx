import { useEffect, useState, type ReactElement } from 'react';
import {
  getTemplateThumbnail,
  type Template,
} from '../../utils/drawing/templateThumbnails';
import { ThumbnailRow } from '../controls/ThumbnailRow';
import { PanelBlock } from '../overlay/Panel';
import { useAppTheme } from '../theme/theme';

interface TemplateListProps<Item extends Template> {
  templates: readonly Item[];
  onSelect: (template: Item) => void;
}

/** Lists presets or demonstrations with their thumbnails. */
export function TemplateList<Item extends Template>({
  templates,
  onSelect,
}: TemplateListProps<Item>): ReactElement {
  const { palette } = useAppTheme();
  // Each thumbnail is a solve, so one is added per task to keep touches live.
  const [thumbnailCount, setThumbnailCount] = useState(0);
  useEffect(() => {
    if (thumbnailCount < templates.length) {
      const timeout = setTimeout(() => setThumbnailCount(thumbnailCount + 1));
      return () => clearTimeout(timeout);
    }
  }, [thumbnailCount, templates.length]);

  return (
    <>
      {templates.map((template, index) => (
        <PanelBlock key={template.name}>
          <ThumbnailRow
            title={template.name}
            description={template.description}
            thumbnail={
              index < thumbnailCount
                ? getTemplateThumbnail(template, palette)
                : null
            }
            onPress={() => onSelect(template)}
          />
        </PanelBlock>
      ))}
    </>
  );
}
