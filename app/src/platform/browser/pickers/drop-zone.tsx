import type { ComponentType, DragEvent, ReactElement } from "react";
import type { DropZoneProps } from "../../../core/device";
import type { BlobFileStore } from "../blob-file-store";
import { wrapPickedFiles } from "./picked-blob";

export function createDropZone(
  files: BlobFileStore,
): ComponentType<DropZoneProps> {
  return function DropZone({
    onDrop,
    onDragActiveChange,
    children,
  }: DropZoneProps): ReactElement {
    function handleDragOver(event: DragEvent): void {
      if (!event.dataTransfer.types.includes("Files")) return;
      event.preventDefault();
      onDragActiveChange(true);
    }

    function handleDragLeave({
      currentTarget,
      relatedTarget,
    }: DragEvent): void {
      if (!currentTarget.contains(relatedTarget as Node | null))
        onDragActiveChange(false);
    }

    function handleDrop(event: DragEvent): void {
      event.preventDefault();
      onDragActiveChange(false);
      onDrop(wrapPickedFiles(event.dataTransfer.files, files));
    }

    return (
      <div
        onDragOver={handleDragOver}
        onDragLeave={handleDragLeave}
        onDrop={handleDrop}
      >
        {children}
      </div>
    );
  };
}
