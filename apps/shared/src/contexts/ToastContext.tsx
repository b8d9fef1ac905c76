import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast, type ToastContent } from '../components/feedback/Toast';

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 6_000;

const ToastContext = createContext<(content: ToastContent) => void>(() => {});

export function useToast(): (content: ToastContent) => void {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [content, setContent] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (content === null) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const durationMs = content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setContent(null), durationMs);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <ToastContext value={setContent}>
      {children}
      <Toast content={content} onDismiss={() => setContent(null)} />
    </ToastContext>
  );
}
