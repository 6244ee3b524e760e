import type { PDFDocumentProxy } from 'pdfjs-dist';
import { type ReactNode, type UIEvent, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { PdfViewProps } from '@/lib/services';

const RENDER_WIDTH_PX = 1100;

async function openDocument(url: string, password: string | undefined): Promise<PDFDocumentProxy> {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = '/pdfjs/pdf.worker.min.mjs';
  return pdfjs.getDocument({
    url,
    password,
    standardFontDataUrl: '/pdfjs/standard_fonts/',
    wasmUrl: '/pdfjs/wasm/',
  }).promise;
}

async function renderPage(
  pdf: PDFDocumentProxy,
  pageNumber: number,
  canvas: HTMLCanvasElement,
): Promise<void> {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({
    scale: RENDER_WIDTH_PX / page.getViewport({ scale: 1 }).width,
  });
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  await page.render({ canvas, viewport }).promise;
}

/** Renders when it first scrolls into view. */
function PdfPage({
  pdf,
  pageNumber,
  scale,
}: {
  pdf: PDFDocumentProxy;
  pageNumber: number;
  scale: number;
}): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const observer = new IntersectionObserver((entries) => {
      if (!entries.some((entry) => entry.isIntersecting)) return;
      observer.disconnect();
      renderPage(pdf, pageNumber, canvas).catch(console.warn);
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [pdf, pageNumber]);

  return (
    <canvas
      ref={canvasRef}
      width={85}
      height={110}
      style={{ display: 'block', width: `${scale * 100}%`, marginBottom: 12, background: 'white' }}
    />
  );
}

export function PdfView({
  uri,
  password,
  scale,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps): ReactNode {
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);

  const handleLoad = useEffectEvent((loadedPdf: PDFDocumentProxy) => {
    setPdf(loadedPdf);
    onLoad(loadedPdf.numPages);
  });
  const handleError = useEffectEvent((error: Error) =>
    onError(error.name === 'PasswordException' ? 'password_required' : 'unreadable'),
  );

  useEffect(() => {
    let isCurrent = true;
    openDocument(uri, password).then(
      (loadedPdf) => isCurrent && handleLoad(loadedPdf),
      (error: Error) => isCurrent && handleError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri, password]);

  useEffect(() => () => void pdf?.destroy(), [pdf]);

  function reportPage({ currentTarget }: UIEvent<HTMLDivElement>): void {
    const scrolledFraction =
      currentTarget.scrollTop /
      Math.max(currentTarget.scrollHeight - currentTarget.clientHeight, 1);
    onPageChange(1 + Math.round(scrolledFraction * (currentTarget.children.length - 1)));
  }

  return (
    <div
      tabIndex={0}
      onScroll={reportPage}
      style={{ position: 'absolute', inset: 0, overflow: 'auto', padding: 12 }}
    >
      {pdf &&
        Array.from({ length: pdf.numPages }, (_, index) => (
          <PdfPage key={`${uri} ${index}`} pdf={pdf} pageNumber={index + 1} scale={scale} />
        ))}
    </div>
  );
}
