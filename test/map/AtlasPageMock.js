// Babel turns AtlasPage into a web view. This takes its place, and runs its real code on jsdom.
import { JSDOM } from 'jsdom';
import { useEffect, useImperativeHandle, useRef } from 'react';

import { createAtlas } from '@/map/atlas/page/createAtlas';

global.document = new JSDOM().window.document;
global.ResizeObserver = class {
  observe() {}
  disconnect() {}
};

const AtlasPageMock = ({ ref, ...props }) => {
  const latest = useRef(props);
  const page = useRef({});
  useImperativeHandle(ref, () => page.current, []);

  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    // A web view loads after the app has mounted it.
    const timer = setTimeout(() => {
      const container = document.createElement('div');
      const getProps = () => latest.current;
      Object.assign(page.current, createAtlas(container, getProps().setup, getProps(), getProps));
      getProps().onReady();
    });
    const commands = page.current;
    return () => {
      clearTimeout(timer);
      commands.remove?.();
    };
  }, []);

  return null;
};

export default AtlasPageMock;
