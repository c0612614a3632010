<!doctype html>
<title>Signing in</title>
<script>
  parent.postMessage(location.search, location.origin);
</script>
